import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import { colors } from "../styles/theme.js";

export default function PdfViewer({ uri, onError }) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pages} />;
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: colors.page },
});
