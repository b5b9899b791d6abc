import { deleteForm } from "../../sync/queueForms.js";

const NOTES = ["", "Loose tread", 'Zoë said "no", twice', "1,5 m gap 🙂", "line one\nline two"];

/** One person with one phone. `submitted` and `deleted` are their own memory of what they did. */
export function createWorker({ phone, person, template, site, dice, note }) {
  const drafts = [];
  const submitted = [];
  const deleted = [];

  async function start() {
    const { id, close } = await phone.fillIn({ template, site });
    await close();
    drafts.push({ id, answers: {}, photos: [] });
  }

  function answer(editor, entered, question) {
    entered.answers[question.id] = {
      value: dice.pick(["yes", "yes", "no", "na"]),
      note: dice.pick(NOTES),
    };
    return editor.setAnswer(question.id, entered.answers[question.id]);
  }

  const STEPS = {
    "answers changed": (editor, entered) => answer(editor, entered, dice.pick(template.questions)),

    async "photos taken"(editor, entered) {
      if (entered.photos.length === 3) await editor.removePhoto(entered.photos.shift().id);
      entered.photos.push(await phone.photograph(editor, dice.pick(template.questions).id));
    },

    async "forms submitted"(editor, entered) {
      const gaps = template.questions.filter((question) => !entered.answers[question.id]);
      for (const question of gaps) answer(editor, entered, question);
      await editor.submit();
      submitted.push(...drafts.splice(drafts.indexOf(entered), 1));
    },
  };

  async function work() {
    if (drafts.length === 0 || dice.chance(0.1)) return start();
    const entered = dice.pick(drafts);
    if (dice.chance(0.04)) {
      note("drafts deleted");
      deleted.push(...drafts.splice(drafts.indexOf(entered), 1));
      return deleteForm(phone.workspace, await phone.form(entered.id));
    }

    const step = dice.pick(Object.keys(STEPS));
    note(step);
    const editor = await phone.open(entered.id);
    await STEPS[step](editor, entered);
    return editor.close();
  }

  return { phone, person, submitted, deleted, work };
}
