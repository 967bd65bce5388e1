const MOST_REMEMBERED = 2000;

/** Saves working out the same terms again, since makes, models and common words recur from listing to listing. */
export function remembered<Result>(compute: (text: string) => Result): (text: string) => Result {
    const results = new Map<string, Result>();
    return (text) => {
        let result = results.get(text);
        if (result === undefined) {
            if (results.size >= MOST_REMEMBERED) results.clear();
            results.set(text, (result = compute(text)));
        }
        return result;
    };
}
