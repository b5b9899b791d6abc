import { useServices } from "../../context/ServicesContext.js";
import { useLocationCapture } from "../../hooks/useLocation.js";
import { formatCoordinates } from "../../utils/format.js";
import TextField from "../Input/TextField.js";
import Banner from "../ui/Banner.js";
import Button from "../ui/Button.js";
import Stack from "../ui/Stack.js";

const ADVICE = {
  denied: "Handrail is not allowed to use your location. Type where you are instead.",
  noFix: "The phone could not find its position. Try again outdoors, or type where you are.",
};

export default function LocationFields({ form, error, onChange }) {
  const { openSettings } = useServices();
  const { capture, isCapturing, failure } = useLocationCapture(onChange);
  const coordinates = formatCoordinates(form);

  return (
    <Stack gap="sm">
      <TextField
        label="Location"
        placeholder="For example, loading bay 2"
        value={form.locationText}
        error={error}
        onChange={(locationText) => onChange({ locationText })}
      />
      {coordinates && (
        <Banner tone="pass" icon="location" title="Location captured" text={coordinates} />
      )}
      {failure && (
        <Banner
          tone="waiting"
          icon="location-outline"
          title="Location not captured"
          text={ADVICE[failure]}
        >
          {failure === "denied" && (
            <Button label="Open Settings" kind="outline" tone="waiting" onPress={openSettings} />
          )}
        </Banner>
      )}
      <Button
        label={coordinates ? "Capture location again" : "Capture location"}
        icon="locate"
        kind="outline"
        isBusy={isCapturing}
        onPress={capture}
      />
    </Stack>
  );
}
