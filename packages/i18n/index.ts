export * from "./format";
export { t } from "./translate";
