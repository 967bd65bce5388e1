import { createContext, useContext } from 'react';

export interface Question {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

export const ConfirmContext = createContext((_question: Question) => Promise.resolve(false));

/** Asks a yes-or-no question in a dialog. */
export const useConfirm = () => useContext(ConfirmContext);

export const ToastContext = createContext<(message: string) => void>(() => undefined);

/** Shows a short message that goes away by itself. */
export const useToast = () => useContext(ToastContext);
