import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { Dialog, type DialogOptions, type DialogResult } from './Dialog';

type ShowDialog = (options: DialogOptions) => Promise<DialogResult>;
type DialogRequest = { options: DialogOptions; resolve: (result: DialogResult) => void };

const DialogContext = createContext<ShowDialog>(() => {
  throw new Error('useDialog requires a DialogProvider ancestor');
});

/** Returns a function that opens a dialog and resolves to the user's choice. */
export const useDialog = (): ShowDialog => useContext(DialogContext);

const IsDialogOpenContext = createContext(false);

export const useIsDialogOpen = (): boolean => useContext(IsDialogOpenContext);

type DialogProviderProps = { children: ReactNode };

export const DialogProvider = ({ children }: DialogProviderProps) => {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  const showDialog = useCallback<ShowDialog>(
    options =>
      new Promise(resolve =>
        setRequest(replacedRequest => {
          replacedRequest?.resolve('cancel');
          return { options, resolve };
        }),
      ),
    [],
  );
  return (
    <DialogContext value={showDialog}>
      <IsDialogOpenContext value={request !== null}>{children}</IsDialogOpenContext>
      {request && (
        <Dialog
          {...request.options}
          onResult={result => {
            setRequest(null);
            request.resolve(result);
          }}
        />
      )}
    </DialogContext>
  );
};
