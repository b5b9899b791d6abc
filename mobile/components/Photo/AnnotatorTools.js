import { useBottomEdge } from "../../hooks/useScreenFrame.js";
import { optionsOf } from "../../utils/options.js";
import Segments from "../Input/Segments.js";
import Button from "../ui/Button.js";
import Dock from "../ui/Dock.js";
import Inline from "../ui/Inline.js";
import Stack from "../ui/Stack.js";
import ToolButton from "../ui/ToolButton.js";

const SHAPES = [
  { shape: "arrow", label: "Arrow", icon: "arrow-forward" },
  { shape: "circle", label: "Circle", icon: "ellipse-outline" },
  { shape: "freehand", label: "Draw", icon: "brush-outline" },
  { shape: "text", label: "Label", icon: "text" },
];

const COLOURS = optionsOf({ red: "Red", yellow: "Yellow" });

export default function AnnotatorTools({ tool, onChange, onSave }) {
  const bottom = useBottomEdge();
  return (
    <Dock bottom={bottom}>
      <Inline>
        {SHAPES.map(({ shape, ...button }) => (
          <ToolButton
            key={shape}
            {...button}
            isSelected={tool.shape === shape}
            onPress={() => onChange({ ...tool, shape })}
          />
        ))}
      </Inline>
      <Inline>
        <Stack grow>
          <Segments
            options={COLOURS}
            value={tool.color}
            onChange={(color) => onChange({ ...tool, color })}
          />
        </Stack>
        <Stack grow>
          <Button label="Save photo" onPress={onSave} />
        </Stack>
      </Inline>
    </Dock>
  );
}
