import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../context/ServicesContext.js";
import { useDocumentFile } from "../../hooks/useDocuments.js";
import { pageStyles } from "../../styles/page.js";
import EmptyState from "../ui/EmptyState.js";
import Loaded from "../ui/Loaded.js";
import ProgressBar from "../ui/ProgressBar.js";
import Zoomable from "../ui/Zoomable.js";

export default function DocumentFile({ document }) {
  const { PdfViewer } = useServices();
  const { query, progress } = useDocumentFile(document);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const onError = () => setIsUnreadable(true);

  if (isUnreadable) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This file cannot be shown"
        text="It may be damaged or need a password. Ask a manager to upload it again."
      />
    );
  }
  if (query.isFetching && progress > 0) {
    return (
      <View style={pageStyles.content}>
        <ProgressBar label="Downloaded so far" fraction={progress} />
      </View>
    );
  }

  function renderFile(uri) {
    if (document.contentType === "application/pdf")
      return <PdfViewer uri={uri} onError={onError} />;
    return (
      <Zoomable>
        <Image
          source={{ uri }}
          contentFit="contain"
          allowDownscaling={false}
          accessibilityLabel={document.title}
          onError={onError}
          style={styles.image}
        />
      </Zoomable>
    );
  }
  return <Loaded query={query}>{renderFile}</Loaded>;
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
