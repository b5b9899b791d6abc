// The names under which createServer's arguments are injected.
export const CONFIG = Symbol("config");
export const MAILER = Symbol("mailer");
export const LOGGER = Symbol("logger");
export const CLOCK = Symbol("clock");
