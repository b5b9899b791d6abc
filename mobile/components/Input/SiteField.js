import { useDirectory } from "../../context/DirectoryContext.js";
import { siteOptions } from "../../utils/options.js";
import SelectField from "./SelectField.js";

/** Offers the open sites, and the chosen one even if it has closed since. */
export default function SiteField(props) {
  const sites = useDirectory().sites.filter((site) => site.active || site.id === props.value);
  return <SelectField label="Site" required options={siteOptions(sites)} {...props} />;
}
