import { useEffect, useState } from "react";

import { logError } from "../../utils/logError";
import { waitForRender } from "../../utils/waitForRender";

export type DeferredResult<Result> = Result | { status: "loading" } | { status: "crashed" };

/** Runs the memoized `compute` after the loading state is on screen, and again when it changes. */
export function useDeferredResult<Result extends { status: string }>(
  compute: () => Result | Promise<Result>,
): DeferredResult<Result> {
  const [state, setState] = useState<{ compute: unknown; result: DeferredResult<Result> }>();
  useEffect(() => {
    let isCurrent = true;
    void waitForRender()
      .then(compute)
      .catch((error: unknown) => {
        logError("Reading an import", error);
        return { status: "crashed" } as const;
      })
      .then((result) => isCurrent && setState({ compute, result }));
    return () => {
      isCurrent = false;
    };
  }, [compute]);
  return state?.compute === compute ? state.result : { status: "loading" };
}
