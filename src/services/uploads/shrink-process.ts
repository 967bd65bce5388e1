// A program of its own. It writes the picture that its argument names, shrunk, to standard output.
import { shrink, UNREADABLE } from './shrink';

shrink(process.argv[2] ?? '').then(
    (jpeg) => process.stdout.write(jpeg),
    () => (process.exitCode = UNREADABLE)
);
