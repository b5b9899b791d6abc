import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useLeaveGuard } from "../../hooks/useConfirm.js";
import { useDraftValue, useEditor } from "../../hooks/useEditor.js";
import { useIsAddingPhoto } from "../../hooks/usePhotos.js";
import { useTitle } from "../../hooks/useScreenFrame.js";
import Screen from "../ui/Screen.js";
import DetailsCard from "./DetailsCard.js";
import EditorFooter from "./EditorFooter.js";
import QuestionCard from "./QuestionCard.js";
import ReturnedBanner from "./ReturnedBanner.js";
import ScoreBar from "./ScoreBar.js";

/** One step of a draft at a time. An answer redraws only its own card and the score bar. */
export default function Editor({ draft }) {
  const navigation = useNavigation();
  const scroll = useRef(null);
  const editor = useEditor(draft, {
    onSubmitted: () => navigation.replace("FormDetail", { id: draft.id }),
  });
  const { question } = editor.steps[editor.position];

  const isUnsaved = useDraftValue(draft, (state) => state.isUnsaved);
  const isAddingPhoto = useIsAddingPhoto();

  useTitle(draft.template.name);
  useLeaveGuard(isUnsaved || isAddingPhoto);
  useEffect(() => {
    scroll.current.scrollTo({ y: 0, animated: false });
  }, [editor.position]);

  const revealNote = () => requestAnimationFrame(() => scroll.current?.scrollToEnd());

  return (
    <Screen
      scrollRef={scroll}
      header={<ScoreBar draft={draft} editor={editor} />}
      footer={<EditorFooter draft={draft} editor={editor} />}
    >
      <ReturnedBanner form={draft.current().form} />
      {question ? (
        <QuestionCard
          key={question.id}
          draft={draft}
          editor={editor}
          question={question}
          onNoteShown={revealNote}
        />
      ) : (
        <DetailsCard draft={draft} editor={editor} />
      )}
    </Screen>
  );
}
