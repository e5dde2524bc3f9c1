import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readRecording } from '@gym-station/core/tables';
import { parse } from 'csv-parse/sync';
import { assertNear } from '../truth.js';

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
    'a title and metadata':
      '"Bench, day 1\n# Rate: 100 Hz; 5" pulley\n,,\nt_ms;cm;kg\n0;-1,5;20,5\n10;2;',
    'Excel’s line that names the separator': 'sep=;\r\nt_ms;cm;kg\r\n0;-1,5;20,5\r\n10;2;',
    'titles in words': 'Time (ms),Position [cm],Load cell (kg)\n0,-1.5,20.5\n10,2,',
    'seconds and millimetres':
      'Time (s),Speed (m/s),Displacement (mm),kg\n0,0,-15,20.5\n0.01,1,20,',
    'a row that repeats the units': 't_ms,cm,kg\nms,-,kg\n0,-1.5,20.5\n10,2,',
    'a row that alone gives the units':
      'Time,Position,Load\n[s],[m],[kg]\n0,-0.015,20.5\n0.01,0.02,',
    'units in the cells': 't_ms,cm,kg\n0 ms,-1.5cm,20.5 KG\n10 ms,2cm,',
    'a Unicode minus and wide digits': 't_ms,cm,kg\n0,−1.5,２０．５\n10,2,',
    'a further column with the same unit':
      't_ms,cm,kg,target_kg,time\n0,-1.5,20.5,1,9:00\n10,2,,1,9:00',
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

test('pounds and newtons become kilograms', () => {
  assertNear(read('t_ms,cm,Load (lb)\n0,0,100')[0].kg, 45.359, 0.001);
  assertNear(read('t_ms,cm,Force (N)\n0,0,196.2')[0].kg, 20, 0.001);
});

describe('the rest of the file settles what a mark means, for', () => {
  const files = {
    'commas between thousands': ['t_ms,cm\n980,0.5\n"1,234",2', [1234, 2]],
    'points between thousands': ['t_ms;cm\n980;0,5\n1.234;2', [1234, 2]],
    'spaces between thousands': ['t_ms;cm\n980;0\n1\u00A0234;2', [1234, 2]],
    'a decimal mark that shows only later': ['t_ms;cm\n980;0\n1.234;2\n1.254;2,5', [1234, 2]],
    'three decimals after a comma': ['t_ms;cm\n0,000;0\n16,667;1,234', [16.667, 1.234]],
    'three decimals after a point': ['t_ms,cm\n0,0\n16.667,1.234', [16.667, 1.234]],
    'a position that cannot be 12 m': ['t_ms;cm\n0;1\n20;1,234', [20, 1.234]],
  };
  for (const [name, [text, [tMs, cm]]] of Object.entries(files)) {
    test(name, () => assert.deepEqual(read(text)[1], { tMs, cm, kg: null }));
  }
});

describe('the error names the line of', () => {
  const files = {
    'an empty file': ['', /^Line 1: the file is empty/],
    'a missing header': ['0,0,20\n10,1,20', /^Line 1: expected the header t_ms,cm,kg/],
    'a misspelt kg column': ['t_ms,cm,kilo\n0,0,20', /^Line 1: .*Rename "kilo" to kg/],
    'a repeated column': ['t_ms,cm,cm\n0,0,20', /^Line 1: both "cm" and "cm"/],
    'a header alone': ['\nt_ms,cm,kg\n', /^Line 2: no samples/],
    'a word': ['t_ms,cm,kg\n0,0,20\n\n10,high,20', /^Line 4: cm must be a number, found "high"/],
    'a missing position': ['t_ms,cm,kg\n0,,20', /^Line 2: cm must be a number/],
    'a load in another unit': ['t_ms,cm,kg\n0,0,20 lb', /^Line 2: kg must be in kg, found "lb"/],
    'units that disagree': ['t_ms,cm\ns,cm\n0,0', /^Line 2: t_ms must be in ms, found "s"/],
    'a column with no unit': ['Set 1\nTime,cm\n0,0', /^Line 2: Time has no unit.*"Time \(ms\)"/],
    'a mark that nothing settles': [
      't_ms,cm\n980,0\n"1,234",0',
      /^Line 3: "1,234" is ambiguous: .*1234 or 1.234.*thousands/,
    ],
    'a row after a cell of two lines': [
      't_ms,cm,kg,note\n0,0,1,"a\r\nb"\n10,x,1,',
      /^Line 4: cm must/,
    ],
    'unquoted decimal commas': ['t_ms,cm,kg\n0,1,5,20', /^Line 2: 4 values/],
    'time going back': ['t_ms,cm,kg\n10,0,20\n5,0,20', /^Line 3: t_ms goes back from 10 to 5/],
    'times in seconds': ['t_ms,cm\n0,0\n0.01,0\n0.02,0', /^Line 1: .*"Time \(s\)"/],
    'a stray quote': ['t_ms,cm,kg\n0,0,20\n10,1"2,20', /line 3/i],
  };
  for (const [name, [text, message]] of Object.entries(files)) {
    test(name, () => assert.throws(() => read(text), { message }));
  }
});
