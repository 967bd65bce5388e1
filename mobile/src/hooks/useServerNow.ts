import { toTimestamp, type Timestamp } from '@vintage-parts/contract';
import { useEffect, useState } from 'react';

const TICK_MS = 20_000;

/** The server's time, kept running since it was last read. The device's clock only measures the gap. */
export function useServerNow(serverTime: Timestamp): Timestamp {
    const [tick, setTick] = useState({ from: serverTime, now: serverTime });
    useEffect(() => {
        const offset = Date.parse(serverTime) - Date.now();
        const timer = setInterval(() => setTick({ from: serverTime, now: toTimestamp(Date.now() + offset) }), TICK_MS);
        return () => clearInterval(timer);
    }, [serverTime]);
    return tick.from === serverTime ? tick.now : serverTime;
}
