import { createParamDecorator, SetMetadata } from "@nestjs/common";

export const ACCESS = "access";

/**
 * Who may call a route: "public", "account" (anyone who is signed in), or the least role of an
 * active member. A route without it is for every active member.
 */
export const Access = (level) => SetMetadata(ACCESS, level);

export const CurrentUser = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest().user,
);
