import { isPastReview } from "@handrail/core/documents.js";
import { hasRole } from "@handrail/core/permissions.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useToday } from "../../hooks/useTime.js";
import { formatDate, joinParts } from "../../utils/format.js";
import Badge from "../ui/Badge.js";
import Inline from "../ui/Inline.js";
import Row from "../ui/Row.js";

export default function DocumentRow({ document, ...props }) {
  const { me } = useDirectory();
  const today = useToday();
  const isFlagged = hasRole(me, "manager") && isPastReview(document, today);

  return (
    <Row
      icon={document.contentType === "application/pdf" ? "document-text-outline" : "image-outline"}
      title={document.title}
      subtitle={joinParts(
        `Version ${document.version}`,
        `Review by ${formatDate(document.reviewDate)}`,
        ...document.regulationRefs,
      )}
      {...props}
    >
      <Inline gap="xs" wrap>
        {document.fileName && (
          <Badge label="Available offline" icon="download-outline" tone="pass" />
        )}
        {isFlagged && <Badge label="Past its review date" icon="alarm" tone="fail" />}
      </Inline>
    </Row>
  );
}
