import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { FakeDialogs } from "../../test/fakes/createFakeDialogs";

/** Stands in for the native alert. */
export function DialogOverlay({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const dialog = useStore(dialogs.store, (state) => state.openDialogs[0]);
  if (!dialog) return null;
  return (
    <div className="scrim">
      <div role="alertdialog" aria-label={dialog.title} className="system-surface dialog">
        <strong>{dialog.title}</strong>
        {dialog.message && <p>{dialog.message}</p>}
        <div className="actions">
          {dialog.actions.map(({ id, label, style }) => (
            <button
              key={id}
              type="button"
              className={style}
              onClick={() => dialog.chooseAction(label)}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}
