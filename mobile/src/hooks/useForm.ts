import { hasErrors, type FieldErrors } from '@vintage-parts/contract';
import { useState } from 'react';
import { ApiError } from '../services/ApiError';
import { useCommand } from './useCommand';

interface FormOptions<Values, Args extends unknown[]> {
    initial: Values;
    /** The contract's rules, which the server applies too. */
    validate?(values: NoInfer<Values>, ...args: Args): FieldErrors;
    onSubmit(values: NoInfer<Values>, ...args: Args): Promise<unknown>;
}

/** A form's values and errors, ours and the server's alike. An error goes when its field is edited. */
export function useForm<Values extends object, Args extends unknown[] = []>(options: FormOptions<Values, Args>) {
    const [saved, setSaved] = useState(options.initial);
    const [values, setValues] = useState(options.initial);
    const [edited, setEdited] = useState<string[]>([]);
    const [submitted, setSubmitted] = useState(false);

    const command = useCommand(async (...args: Args) => {
        setEdited([]);
        const faults = options.validate?.(values, ...args) ?? {};
        if (hasErrors(faults)) throw new ApiError('invalid', 'Check the highlighted fields.', faults);
        await options.onSubmit(values, ...args);
        setSubmitted(true);
    });

    const faults = command.error?.fields ?? {};
    const errors: FieldErrors = Object.fromEntries(Object.entries(faults).filter(([name]) => !edited.includes(name)));

    function set(patch: Partial<Values>) {
        setValues((current) => ({ ...current, ...patch }));
        setEdited((names) => [...new Set([...names, ...Object.keys(patch)])]);
    }

    return {
        values,
        errors,
        set,
        /** The props of any input in the kit. */
        field: <Name extends keyof Values & string>(name: Name) => ({
            value: values[name],
            error: errors[name],
            onChange: (value: Values[Name]) => set({ [name]: value } as unknown as Partial<Values>)
        }),
        submit: command.run,
        busy: command.busy,
        /** Whether a submit has ever succeeded. */
        submitted,
        /** For an `ErrorNotice` beside the button. It goes once every faulty field has been edited. */
        error: hasErrors(faults) && !hasErrors(errors) ? undefined : command.error,
        dirty: JSON.stringify(values) !== JSON.stringify(saved),
        /** Makes these the saved values, so that the form is no longer dirty. */
        reset(next: Values) {
            setSaved(next);
            setValues(next);
            command.clearError();
        }
    };
}
