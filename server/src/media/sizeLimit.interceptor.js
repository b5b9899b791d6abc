import { Injectable, PayloadTooLargeException } from "@nestjs/common";
import { catchError } from "rxjs";
import { overLimit, widestRuleFor } from "./fileRules.js";

const MULTIPART_ALLOWANCE_BYTES = 64 * 1024;

/** Names the limit in an upload's refusal, and gives it before reading a body that cannot fit. */
@Injectable()
export class SizeLimitInterceptor {
  intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    const rule = widestRuleFor(request.user);
    const announcedBytes = Number(request.headers["content-length"]);
    if (announcedBytes > rule.bytes + MULTIPART_ALLOWANCE_BYTES) throw overLimit(rule);

    return next.handle().pipe(
      catchError((error) => {
        throw error instanceof PayloadTooLargeException ? overLimit(rule) : error;
      }),
    );
  }
}
