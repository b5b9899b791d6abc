import { SECOND } from "@handrail/core/dates.js";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

const GIVE_UP_AFTER = 15 * SECOND;

/** `failure` is "denied", "noFix" or null. A failure leaves any earlier location as it was. */
export function useLocationCapture(onCaptured) {
  const { location, clock } = useServices();

  const { mutate, isPending, isError, data } = useMutation({
    async mutationFn() {
      if (!(await location.requestAccess())) return "denied";
      const giveUp = new Promise((resolve) => clock.after(GIVE_UP_AFTER, () => resolve(null)));
      const position = await Promise.race([location.read(), giveUp]);
      if (!position) return "noFix";
      onCaptured(position);
      return null;
    },
  });

  return {
    capture: () => mutate(),
    isCapturing: isPending,
    failure: isError ? "noFix" : (data ?? null),
  };
}
