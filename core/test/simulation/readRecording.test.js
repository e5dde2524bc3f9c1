import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readRecording } from '@gym-station/core/simulation';
import { parse } from 'csv-parse/sync';

const read = (text) => readRecording(text, parse);

describe('the same samples come from', () => {
  const files = {
    'a plain file': 't_ms,cm,kg\n0,-1.5,20.5\n10,2,\n',
    'semicolons and decimal commas': 't_ms;cm;kg\n0;-1,5;20,5\n10;2;',
    'tabs and exponents': 't_ms\tcm\tkg\n0\t-15E-01\t20.5\n1e1\t2\t',
    'a BOM and CRLF': '\uFEFFt_ms,cm,kg\r\n0,-1.5,20.5\r\n10,2,\r\n',
    'a header in capitals, with spaces': 'T_MS, Cm, KG\n0, -1.5, 20.5\n10, 2,',
    'blank rows': '\n\nt_ms;cm;kg\n\n0;-1,5;20,5\n;;\n  \n10;2;\n\n',
    'quoted decimal commas': '"t_ms","cm","kg"\n"0","-1,5","20,5"\n"10","2",""',
    'reordered and further columns': 'kg,note,cm,t_ms\n20.5,"warm; up",-1.5,0\n,,2,10',
  };
  for (const [name, text] of Object.entries(files)) {
    test(name, () => {
      assert.deepEqual(read(text), [
        { tMs: 0, cm: -1.5, kg: 20.5 },
        { tMs: 10, cm: 2, kg: null },
      ]);
    });
  }
});

test('the kg column may be left out', () => {
  assert.deepEqual(read('t_ms,cm\n0,1'), [{ tMs: 0, cm: 1, kg: null }]);
});

describe('the error names the line of', () => {
  const files = {
    'an empty file': ['', /^Line 1: the file is empty/],
    'a missing header': ['0,0,20\n10,1,20', /^Line 1: expected the header t_ms,cm,kg/],
    'a misspelt kg column': ['t_ms,cm,kgs\n0,0,20', /^Line 1: .*"t_ms,cm,kgs"/],
    'a repeated column': ['t_ms,cm,cm\n0,0,20', /^Line 1: /],
    'a header alone': ['\nt_ms,cm,kg\n', /^Line 2: no samples/],
    'a word': ['t_ms,cm,kg\n0,0,20\n\n10,high,20', /^Line 4: cm must be a number, found "high"/],
    'a missing position': ['t_ms,cm,kg\n0,,20', /^Line 2: cm must be a number/],
    'a load with its unit': ['t_ms,cm,kg\n0,0,20 kg', /^Line 2: kg must be a number/],
    'unquoted decimal commas': ['t_ms,cm,kg\n0,1,5,20', /^Line 2: 4 values/],
    'time going back': ['t_ms,cm,kg\n10,0,20\n5,0,20', /^Line 3: t_ms goes back from 10 to 5/],
    'times in seconds': ['t_ms,cm\n0,0\n0.01,0\n0.02,0', /^Line 3: .*milliseconds/],
    'a stray quote': ['t_ms,cm,kg\n0,0,20\n10,1"2,20', /line 3/i],
  };
  for (const [name, [text, message]] of Object.entries(files)) {
    test(name, () => assert.throws(() => read(text), { message }));
  }
});
