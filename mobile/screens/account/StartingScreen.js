import WelcomePage from "../../components/Account/WelcomePage.js";
import Loaded from "../../components/ui/Loaded.js";

/** Shown while `query` opens something on the phone, and if that fails. */
export default function StartingScreen({ query }) {
  return (
    <WelcomePage title="Handrail">
      <Loaded query={query}>{() => null}</Loaded>
    </WelcomePage>
  );
}
