import { lastReturnOf } from "../../utils/history.js";
import Banner from "../ui/Banner.js";

export default function ReturnedBanner({ form }) {
  const entry = lastReturnOf(form);
  if (!entry) return null;
  return (
    <Banner
      tone="waiting"
      icon="arrow-undo"
      title={`Returned by ${entry.userName}`}
      text={entry.comment}
    />
  );
}
