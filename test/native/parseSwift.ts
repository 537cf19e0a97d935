import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

registerDynamicLanguage({ swift });

export function parseSwift(source: string): SgNode {
  return parse("swift", source).root();
}
