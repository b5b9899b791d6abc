import { dateIn, SECOND } from "@handrail/core/dates.js";
import { useEffect, useReducer } from "react";
import { useDirectory } from "../context/DirectoryContext.js";
import { useServices } from "../context/ServicesContext.js";

/** The present moment. The component is drawn again twice a minute, so what it shows stays true. */
export function useNow() {
  const { clock } = useServices();
  const [ticks, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => clock.after(30 * SECOND, tick), [clock, ticks]);
  return clock.now();
}

/** The organisation's day, which is the same on every phone. */
export const useToday = () => dateIn(useNow(), useDirectory().organisation.timeZone);
