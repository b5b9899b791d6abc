import RegulationSearch from "../../components/Document/RegulationSearch.js";

export default function RegulationsScreen() {
  return <RegulationSearch />;
}
