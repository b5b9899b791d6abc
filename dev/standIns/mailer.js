import { appendFile, readFile } from "node:fs/promises";

/** Sends nothing. It adds each e-mail to a file, as one line of JSON. */
export const createFileMailer = (path) => ({
  sendMail: (mail) => appendFile(path, `${JSON.stringify(mail)}\n`),
});

async function readMailsTo(path, address) {
  const lines = (await readFile(path, { encoding: "utf8", flag: "a+" }))
    .split("\n")
    .filter(Boolean);
  return lines.map((line) => JSON.parse(line)).filter((mail) => mail.to === address);
}

export async function readLatestCode(path, address) {
  const mails = await readMailsTo(path, address);
  return mails.findLast((mail) => mail.subject.includes("sign-in code")).text.match(/\d{6}/)[0];
}
