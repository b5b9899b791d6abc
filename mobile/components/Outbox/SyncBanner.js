import { countOf } from "@handrail/core/text.js";
import { useNavigation } from "@react-navigation/native";
import { useSyncStatus } from "../../hooks/useSync.js";
import Banner from "../ui/Banner.js";

function waitingText({ items, photos }) {
  if (items > 0) return `${countOf(items, "item")} waiting`;
  return photos > 0 ? `${countOf(photos, "photo")} waiting` : null;
}

/** The most pressing thing that there is to say about sync, or null if all is well. */
function describe({ unsent, isExpired, isDeactivated, isReachable, storageProblem }) {
  const waiting = waitingText(unsent);
  if (isDeactivated) {
    const text =
      "Tell your supervisor. Unsent reports are kept here, and each can be shared as a PDF.";
    return {
      tone: "fail",
      icon: "person-remove-outline",
      title: "Your account is deactivated",
      text,
    };
  }
  if (isExpired)
    return { tone: "waiting", icon: "log-in-outline", title: "Sign in to sync", text: waiting };
  if (storageProblem) {
    return {
      tone: "fail",
      icon: "alert-circle",
      title: "Sync cannot save to this phone",
      text: "Its storage may be full.",
    };
  }
  if (unsent.problems > 0) {
    const title = `${countOf(unsent.problems, "item needs", "items need")} your attention`;
    return { tone: "fail", icon: "alert-circle", title, text: waiting };
  }
  if (!isReachable) {
    return {
      tone: "waiting",
      icon: "cloud-offline-outline",
      title: `Offline – ${waiting ?? "nothing waiting"}`,
    };
  }
  return (
    waiting && { tone: "primary", icon: "cloud-upload-outline", title: `Sending – ${waiting}` }
  );
}

const ALL_SENT = { tone: "pass", icon: "cloud-done-outline", title: "Everything is sent" };

/** With `isQuiet`, it shows only when there is something to know. With `isPlain`, it leads nowhere. */
export default function SyncBanner({ isQuiet = false, isPlain = false }) {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const message = describe(status);
  if (!message && isQuiet) return null;

  const open = () => navigation.navigate(status.isExpired ? "SignInAgain" : "Outbox");
  return (
    <Banner {...(message ?? ALL_SENT)} onPress={isPlain && !status.isExpired ? undefined : open} />
  );
}
