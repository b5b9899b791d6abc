import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useServices } from "../context/ServicesContext.js";

/** Work that a button starts. If it fails, an alert under `failureTitle` says why. */
export function useTask(failureTitle, work, { mutationKey } = {}) {
  const { alert } = useServices();
  const isBusy = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn: (input) => work(input),
    onError: (error) => {
      alert(failureTitle, error.message);
    },
    onSettled: () => {
      isBusy.current = false;
    },
  });

  function run(input) {
    // A second tap can land before the button has been drawn as busy.
    if (isBusy.current) return;
    isBusy.current = true;
    mutate(input);
  }
  return { run, isRunning: isPending };
}
