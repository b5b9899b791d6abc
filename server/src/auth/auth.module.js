import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { AuthController } from "./auth.controller.js";
import { AuthGuard } from "./auth.guard.js";
import { AuthService } from "./auth.service.js";
import { SessionsService } from "./sessions.service.js";
import { ThrottleService } from "./throttle.service.js";

@Module({
  controllers: [AuthController],
  providers: [
    AuthService,
    SessionsService,
    ThrottleService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
})
export class AuthModule {}
