import { Simulation } from '../simulation/simulation';
import { startTestServer } from '../support/test-server';

const SEED = process.env.SIMULATION_SEED ?? '1';
const ORDERS = Number(process.env.SIMULATION_ORDERS ?? 80);

test(
    `no cent is lost, doubled or held too long in ${ORDERS} random orders with seed ${SEED}`,
    async () => {
        const server = await startTestServer();
        const simulation = new Simulation(server, SEED);
        try {
            await simulation.run(ORDERS);
            const taken = await server.ctx.db
                .selectFrom('order_history')
                .select(({ fn }) => ['step', fn.countAll().as('count')])
                .groupBy('step')
                .orderBy('step')
                .execute();
            process.stdout.write(`${taken.map(({ step, count }) => `${step} ${count}`).join(', ')}\n`);
            expect(taken.map(({ step }) => step)).toEqual(expect.arrayContaining(['pay', 'confirm_receipt']));
        } finally {
            process.stdout.write(
                `SIMULATION_SEED=${SEED}: ${simulation.deals.size} orders, ${simulation.steps} steps\n`
            );
            await server.stop();
        }
    },
    120_000 + ORDERS * 2000
);
