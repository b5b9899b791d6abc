import { Controller, Dependencies, Get } from "@nestjs/common";
import { Access } from "../auth/access.js";
import { Database } from "../database/database.js";
import { sql } from "../database/sql.js";

@Controller("health")
@Dependencies(Database)
export class HealthController {
  constructor(db) {
    this.db = db;
  }

  @Get()
  @Access("public")
  async check() {
    await this.db.run(sql`SELECT 1`);
    return { status: "ok" };
  }
}
