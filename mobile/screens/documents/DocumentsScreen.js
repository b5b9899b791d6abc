import { hasRole } from "@handrail/core/permissions.js";
import { comparable } from "@handrail/core/text.js";
import { useState } from "react";
import DocumentRow from "../../components/Document/DocumentRow.js";
import SearchField from "../../components/Input/SearchField.js";
import OfflineNote from "../../components/Outbox/OfflineNote.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import ListScreen from "../../components/ui/ListScreen.js";
import Section from "../../components/ui/Section.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useDocuments } from "../../hooks/useDocuments.js";

const categoryOf = (document) => comparable(document.category);

function matches(document, search) {
  const text = comparable(
    [document.title, document.category, ...document.regulationRefs].join(" "),
  );
  return comparable(search)
    .split(" ")
    .every((word) => text.includes(word));
}

export default function DocumentsScreen({ navigation }) {
  const { me } = useDirectory();
  const documents = useDocuments();
  const [search, setSearch] = useState("");
  const shown = documents.data
    ?.filter((document) => matches(document, search))
    .sort((first, second) => categoryOf(first).localeCompare(categoryOf(second)));

  function renderDocument(document, index) {
    const row = (
      <DocumentRow
        document={document}
        onPress={() => navigation.navigate("Document", { id: document.id })}
      />
    );
    const opensCategory = index === 0 || categoryOf(shown[index - 1]) !== categoryOf(document);
    return opensCategory ? <Section title={document.category}>{row}</Section> : row;
  }

  const nothing = search
    ? { title: "No document matches", text: "Try fewer words." }
    : {
        title: "No documents yet",
        text: "Policies and procedures that a manager uploads appear here.",
      };

  return (
    <ListScreen
      query={documents}
      items={shown}
      renderItem={renderDocument}
      header={
        <>
          <SearchField label="Search documents" value={search} onChange={setSearch} />
          <OfflineNote text="Only documents marked as available offline will open." />
        </>
      }
      empty={<EmptyState icon="document-text-outline" {...nothing} />}
      footer={
        hasRole(me, "manager") && (
          <Button
            label="Upload a document"
            icon="add"
            onPress={() => navigation.navigate("DocumentUpload")}
          />
        )
      }
    />
  );
}
