import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useRemedies } from "../../hooks/useSync.js";
import { useTask } from "../../hooks/useTask.js";
import { formatTime } from "../../utils/format.js";
import Banner from "../ui/Banner.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Card from "../ui/Card.js";
import Inline from "../ui/Inline.js";

const SCREEN_OF = {
  form: "FormDetail",
  followUp: "FormDetail",
  action: "ActionDetail",
  actionEvent: "ActionDetail",
};

function standingOf(item, isBlocked) {
  if (item.state === "conflict")
    return { tone: "fail", icon: "git-compare-outline", title: "Conflict", text: item.lastError };
  if (item.state === "failed")
    return { tone: "fail", icon: "alert-circle", title: "Not accepted", text: item.lastError };
  const nextTry = item.nextTryAt && `Next try by ${formatTime(item.nextTryAt)}.`;
  const reason = isBlocked ? "It goes after an earlier item of the same record." : item.lastError;
  return {
    tone: "waiting",
    icon: "time-outline",
    title: "Waiting",
    text: [reason, nextTry].filter(Boolean).join(" "),
  };
}

/** One thing that is not sent yet: why, and what the user can do about it. */
export default function OutboxItemRow({ item, isBlocked }) {
  const navigation = useNavigation();
  const remedies = useRemedies();
  const confirm = useConfirm();
  const { run } = useTask("That did not work", (remedy) => remedy(item));

  const afterAsking = (action, remedy) => async () => {
    const message = "What you entered will be lost. This cannot be undone.";
    if (await confirm({ title: `${action} "${item.label}"?`, message, action })) run(remedy);
  };

  async function edit() {
    await remedies.takeBack(item);
    navigation.navigate("FormEditor", { id: item.entityId });
  }

  const isRefusedForm = item.state === "failed" && item.entity === "form" && item.op === "upsert";
  const screen = item.op === "upsert" && SCREEN_OF[item.entity];

  return (
    <Card>
      <AppText variant="heading">{item.label}</AppText>
      <Banner {...standingOf(item, isBlocked)} />
      {item.state === "conflict" ? (
        <>
          <Button label="Keep mine as a new draft" onPress={() => run(remedies.keepMine)} />
          <Button
            label="Discard mine"
            kind="outline"
            tone="fail"
            onPress={afterAsking("Discard", remedies.discardMine)}
          />
        </>
      ) : (
        <Inline wrap>
          {item.state === "failed" && (
            <Button grow label="Retry" onPress={() => run(remedies.retry)} />
          )}
          {isRefusedForm && <Button grow label="Edit" kind="outline" onPress={() => run(edit)} />}
          {screen && (
            <Button
              grow
              label="View"
              kind="outline"
              onPress={() => navigation.push(screen, { id: item.entityId })}
            />
          )}
          {item.op === "upsert" && (
            <Button
              grow
              label="Delete"
              kind="outline"
              tone="fail"
              onPress={afterAsking("Delete", remedies.remove)}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}
