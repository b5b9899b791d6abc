// The preview's "No signal" switch. The browser's own offline mode would also stop it reloading.
import axios from "axios";

const offlineSwitch = document.getElementById("offline");
offlineSwitch.checked = sessionStorage.getItem("offline") === "true";

let connection = new AbortController();
offlineSwitch.addEventListener("change", () => {
  sessionStorage.setItem("offline", offlineSwitch.checked);
  connection.abort();
  connection = new AbortController();
});

export const http = {
  async request(config) {
    if (offlineSwitch.checked) throw new Error("There is no signal.");
    return axios.request({
      ...config,
      signal: AbortSignal.any([config.signal, connection.signal]),
    });
  },
};

export const network = {
  onChange(listener) {
    offlineSwitch.addEventListener("change", listener);
    return () => offlineSwitch.removeEventListener("change", listener);
  },
};
