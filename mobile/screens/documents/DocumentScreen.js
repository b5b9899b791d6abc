import { hasRole } from "@handrail/core/permissions.js";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import DocumentFile from "../../components/Document/DocumentFile.js";
import DocumentMenu from "../../components/Document/DocumentMenu.js";
import DocumentRow from "../../components/Document/DocumentRow.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Loaded from "../../components/ui/Loaded.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useDocuments } from "../../hooks/useDocuments.js";
import { pageStyles } from "../../styles/page.js";
import { space } from "../../styles/theme.js";

export default function DocumentScreen({ route }) {
  const { me } = useDirectory();
  const query = useDocuments();

  function renderDocument(documents) {
    const document = documents.find((each) => each.id === route.params.id);
    if (!document)
      return (
        <EmptyState
          icon="archive-outline"
          title="This document has been retired"
          text="Go back to see the current ones."
        />
      );
    return (
      <SafeAreaView edges={["bottom"]} style={pageStyles.page}>
        <View style={styles.details}>
          <DocumentRow
            document={document}
            icon={null}
            accessory={hasRole(me, "manager") && <DocumentMenu document={document} />}
          />
        </View>
        <DocumentFile document={document} />
      </SafeAreaView>
    );
  }
  return <Loaded query={query}>{renderDocument}</Loaded>;
}

const styles = StyleSheet.create({
  details: { padding: space.sm },
});
