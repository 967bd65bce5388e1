import type { Compilable, CompiledQuery, Kysely } from 'kysely';

class Placeholder {
    constructor(readonly name: string) {}
}

/**
 * A query that is built only once, for a path where building it costs more than running it. `build` is given stand-ins
 * for the values, so it may pass them to Kysely but must not look at them or compute with them.
 */
export function fixedQuery<Db, Values extends object, Row>(build: (db: Kysely<Db>, values: Values) => Compilable<Row>) {
    const standIns = new Proxy({} as Values, { get: (_, name: string) => new Placeholder(name) });
    let built: CompiledQuery<Row> | undefined;
    return async (db: Kysely<Db>, values: Values): Promise<Row[]> => {
        built ??= build(db, standIns).compile();
        const parameters = built.parameters.map((given) =>
            given instanceof Placeholder ? values[given.name as keyof Values] : given
        );
        return (await db.executeQuery<Row>({ ...built, parameters })).rows;
    };
}
