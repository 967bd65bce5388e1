import { Mutex } from 'async-mutex';
import { schedule, type ScheduledTask } from 'node-cron';
import type { Context } from '../services/kernel';
import { JOBS, type JobName } from './jobs';

const NAMES = Object.keys(JOBS) as JobName[];

/** Runs each job in a lane of its own, so that a slow mail server or forwarder never delays escrow. */
export class Scheduler {
    private readonly lanes = NAMES.map((name) => ({ name, turn: new Mutex() }));
    private tasks: ScheduledTask[] = [];
    private sweptAt = Date.now();

    constructor(private readonly ctx: Context) {}

    start(): void {
        this.tasks = this.lanes.map(({ name, turn }) => {
            const tick = () => {
                if (turn.isLocked()) return;
                turn.runExclusive(() => this.run(name)).catch((err) =>
                    this.ctx.log.error({ err, job: name }, 'A job failed')
                );
            };
            tick();
            // A tick that a busy process misses costs nothing, since the next one finds the same work.
            return schedule(JOBS[name].schedule, tick, { suppressMissedWarning: true });
        });
    }

    /** Runs every job once, after any run in progress. */
    async runAll(): Promise<void> {
        for (const { name, turn } of this.lanes) await turn.runExclusive(() => this.run(name));
    }

    async stop(): Promise<void> {
        for (const task of this.tasks) await task.destroy();
        await Promise.all(this.lanes.map(({ turn }) => turn.waitForUnlock()));
    }

    /** How long ago this process last finished applying the order timers. */
    secondsSinceSweep(): number {
        return Math.floor((Date.now() - this.sweptAt) / 1000);
    }

    private async run(name: JobName): Promise<void> {
        await this.ctx.clock.sync?.();
        await JOBS[name].run(this.ctx);
        if (name === 'timers') this.sweptAt = Date.now();
    }
}
