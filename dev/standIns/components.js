import { DateTime } from "luxon";

const INPUTS = {
  date: { type: "date", format: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", format: "yyyy-MM-dd'T'HH:mm" },
};

export function DatePicker({ mode, value, onChange }) {
  const { type, format } = INPUTS[mode];
  return (
    <input
      type={type}
      aria-label="Date picker"
      defaultValue={DateTime.fromJSDate(value).toFormat(format)}
      onChange={({ target }) => target.value && onChange(DateTime.fromISO(target.value).toJSDate())}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}

export function PdfViewer({ uri }) {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;
}
