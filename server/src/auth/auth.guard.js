import { hasRole } from "@handrail/core/permissions.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { deactivated, forbidden, noOrganisation } from "../common/errors.js";
import { ACCESS } from "./access.js";
import { SessionsService } from "./sessions.service.js";

@Injectable()
@Dependencies(Reflector, SessionsService)
export class AuthGuard {
  constructor(reflector, sessions) {
    this.reflector = reflector;
    this.sessions = sessions;
  }

  async canActivate(context) {
    const targets = [context.getHandler(), context.getClass()];
    const level = this.reflector.getAllAndOverride(ACCESS, targets) ?? "worker";
    if (level === "public") return true;

    const request = context.switchToHttp().getRequest();
    const token = request.headers.authorization?.replace(/^Bearer /i, "") ?? "";
    const user = await this.sessions.identify(token);
    request.user = user;
    if (level === "account") return true;

    if (!user.orgId) throw noOrganisation();
    if (!user.active) throw deactivated();
    if (!hasRole(user, level)) throw forbidden();
    return true;
  }
}
