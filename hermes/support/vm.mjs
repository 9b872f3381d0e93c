/**
 * A Hermes process with the stand-in phone loaded, spoken to a line at a time through its REPL.
 */

import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { transformSync } from '@babel/core';
import { build } from 'vite';

const HERMES = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
}[process.platform];
const REPLY = 'reply:';

async function compilePhone() {
  const [
    {
      output: [{ code }],
    },
  ] = await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      minify: false,
      lib: { entry: 'hermes/phone/index.js', name: 'standIn', formats: ['iife'] },
    },
  });
  // This Hermes has no block scope, which the app's own preset compiles away.
  const presets = [['module:@react-native/babel-preset', { enableBabelRuntime: false }]];
  return transformSync(code, { filename: 'standIn.js', configFile: false, presets }).code;
}

const phoneScript = await compilePhone();

// ASCII only, so that the terminal's encoding plays no part.
const literal = (value) =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export default function startVm() {
  const hermes = spawn(`node_modules/hermes-engine-cli/${HERMES}`, ['-w', '-prompt='], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface({ input: hermes.stdout })[Symbol.asyncIterator]();
  hermes.stdin.write(`void eval(${literal(phoneScript)})\n`);

  async function nextReply() {
    const { value: line, done } = await lines.next();
    if (done || line.includes('Uncaught')) throw new Error(`Hermes stopped: ${line}`);
    return line.startsWith(REPLY)
      ? JSON.parse(decodeURIComponent(line.slice(REPLY.length)))
      : nextReply();
  }

  return {
    /** Runs a command of phone/index.js. Rejects if anything has gone wrong in the VM. */
    async call(command, ...args) {
      hermes.stdin.write(
        `print('${REPLY}' + encodeURIComponent(answerTest('${command}', ${literal(args)})))\n`,
      );
      const { value, faults } = await nextReply();
      if (faults.length > 0) throw new Error(faults.join('\n\n'));
      return value;
    },
    kill: () => hermes.kill(),
  };
}
