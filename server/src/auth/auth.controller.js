import {
  codeRequestSchema,
  newPasswordSchema,
  refreshSchema,
  signInSchema,
} from "@handrail/core/accounts.js";
import { Bind, Body, Controller, Dependencies, HttpCode, Ip, Post, Put } from "@nestjs/common";
import { Access, CurrentUser } from "./access.js";
import { AuthService } from "./auth.service.js";
import { SessionsService } from "./sessions.service.js";

@Controller("auth")
@Access("public")
@Dependencies(AuthService, SessionsService)
export class AuthController {
  constructor(auth, sessions) {
    this.auth = auth;
    this.sessions = sessions;
  }

  @Post("code")
  @HttpCode(204)
  @Bind(Body({ schema: codeRequestSchema }), Ip())
  sendCode({ email }, ip) {
    return this.auth.sendCode({ email, ip });
  }

  @Post("verify")
  @HttpCode(200)
  @Bind(Body({ schema: signInSchema }), Ip())
  verify(body, ip) {
    return this.auth.signIn({ ...body, ip });
  }

  @Post("refresh")
  @HttpCode(200)
  @Bind(Body({ schema: refreshSchema }))
  refresh({ refreshToken }) {
    return this.sessions.refresh(refreshToken);
  }

  @Post("sign-out")
  @HttpCode(204)
  @Bind(Body({ schema: refreshSchema }))
  signOut({ refreshToken }) {
    return this.sessions.end(refreshToken);
  }

  @Put("password")
  @Access("worker")
  @HttpCode(204)
  @Bind(CurrentUser(), Body({ schema: newPasswordSchema }))
  setPassword(user, { password }) {
    return this.auth.setPassword(user, password);
  }
}
