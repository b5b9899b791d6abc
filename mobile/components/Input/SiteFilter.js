import { useDirectory } from "../../context/DirectoryContext.js";
import { siteOptions } from "../../utils/options.js";
import FilterChip from "./FilterChip.js";

export default function SiteFilter(props) {
  const { sites } = useDirectory();
  return <FilterChip title="Site" anyLabel="All sites" options={siteOptions(sites)} {...props} />;
}
