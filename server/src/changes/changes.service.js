import { hasRole } from "@handrail/core/permissions.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { deactivated } from "../common/errors.js";
import { Database } from "../database/database.js";
import { EVERYONE, REVIEWERS } from "../database/transaction.js";
import { findUser } from "../users/users.repository.js";
import { readPage } from "./feed.js";
import { ListenerService } from "./listener.service.js";

@Injectable()
@Dependencies(Database, ListenerService)
export class ChangesService {
  constructor(db, listener) {
    this.db = db;
    this.listener = listener;
  }

  /** `position` is `{ since, epoch }`, from the page before. */
  read(user, position) {
    return this.db.snapshot((db) => readPage(db, user, position));
  }

  /** Answers as soon as something concerns the user. It holds no connection while it waits. */
  async waitForChange(user, position, { seconds, signal }) {
    const isReviewer = hasRole(user, "supervisor");
    const audiences = isReviewer ? [user.id, EVERYONE, REVIEWERS] : [user.id, EVERYONE];

    // Listening starts before the first read, so that no change can fall between the two.
    const watch = this.listener.watch({ orgId: user.orgId, audiences, seconds });
    signal.addEventListener("abort", watch.stop);
    try {
      const page = await this.read(user, position);
      if (page.changes.length > 0 || (isReviewer && page.cursor !== position.since)) return page;

      await watch.woken;
      if (signal.aborted) return page;
      const current = { ...user, ...(await findUser(this.db, user.id)) };
      if (!current.active) throw deactivated();
      return await this.read(current, position);
    } finally {
      watch.stop();
    }
  }
}
