import { Dependencies, Injectable } from "@nestjs/common";
import { CLOCK } from "../common/tokens.js";
import { queueMail } from "../jobs/jobs.repository.js";
import { insertNotice, markNoticesRead } from "./notices.repository.js";

@Injectable()
@Dependencies(CLOCK)
export class NoticesService {
  constructor(clock) {
    this.clock = clock;
  }

  /** Stores a notice for the user's phone and queues its e-mail, in the caller's transaction. */
  async notify(tx, userId, payload) {
    const notice = { urgent: false, ...payload, createdAt: this.clock.now() };
    const stored = await insertNotice(tx, userId, notice);
    if (!stored) return;
    tx.announce("notice", stored.id, [userId]);
    await queueMail(tx, {
      to: stored.email,
      subject: notice.title,
      text: `${notice.title}\n\n${notice.body}\n\nOpen Handrail to see it.`,
    });
  }

  async markRead(tx, user, ids) {
    const notices = await markNoticesRead(tx, user.id, ids);
    for (const notice of notices) tx.announce("notice", notice.id, [user.id]);
  }
}
