import { StyleSheet } from "react-native";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useRemedies, useSyncStatus } from "../../hooks/useSync.js";
import { useTask } from "../../hooks/useTask.js";
import { radius } from "../../styles/theme.js";
import Problem from "../Input/Problem.js";
import AnnotatedPhoto from "../Photo/AnnotatedPhoto.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Card from "../ui/Card.js";
import Inline from "../ui/Inline.js";
import ProgressBar from "../ui/ProgressBar.js";
import Stack from "../ui/Stack.js";

const GIVE_UP = {
  title: "Go on without this photo?",
  message: "It will never be sent.",
  action: "Go on without it",
};

export default function UploadRow({ upload }) {
  const { upload: current } = useSyncStatus();
  const remedies = useRemedies();
  const confirm = useConfirm();
  const { run } = useTask("That did not work", (remedy) => remedy(upload));
  const hasFailed = upload.state === "failed";

  async function giveUp() {
    if (await confirm(GIVE_UP)) run(remedies.goOnWithout);
  }

  return (
    <Card>
      <Inline gap="md">
        {upload.errorCode !== "file_gone" && (
          <AnnotatedPhoto photo={{ id: upload.id, annotations: [] }} style={styles.thumbnail} />
        )}
        <Stack gap="xs" grow>
          <AppText variant="label">{upload.label}</AppText>
          {hasFailed && <Problem message={upload.lastError} />}
          {current?.id === upload.id && (
            <ProgressBar label="Photo sent so far" fraction={current.fraction} />
          )}
          {!hasFailed && current?.id !== upload.id && (
            <AppText variant="caption">{upload.lastError ?? "Waiting its turn"}</AppText>
          )}
        </Stack>
      </Inline>
      {hasFailed && (
        <Inline wrap>
          {upload.errorCode !== "no_room" && (
            <Button grow label="Retry" onPress={() => run(remedies.retryPhoto)} />
          )}
          <Button grow label="Go on without it" kind="outline" tone="fail" onPress={giveUp} />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radius.control },
});
