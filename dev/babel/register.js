// Lets `node --import` run the server straight from its source.
import { register } from "node:module";

register("./hooks.js", import.meta.url);
