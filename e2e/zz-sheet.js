// node zz-sheet.js out cols scale files...
import fs from 'node:fs'; import { PNG } from 'pngjs';
const [out, cols, scale, ...files] = process.argv.slice(2);
const ims = files.map((f) => PNG.sync.read(fs.readFileSync(f)));
const s=+scale, W = Math.floor(Math.max(...ims.map(i=>i.width))*s)+8, H = Math.floor(Math.max(...ims.map(i=>i.height))*s)+8;
const o = new PNG({ width: W*cols, height: H*Math.ceil(ims.length/cols) }); for (let i=3;i<o.data.length;i+=4) o.data[i]=255;
ims.forEach((im,n)=>{ const ox=(n%cols)*W, oy=Math.floor(n/cols)*H;
 for(let y=0;y<Math.floor(im.height*s);y++)for(let x=0;x<Math.floor(im.width*s);x++)for(let c=0;c<3;c++){let t=0;for(const dy of [.25,.75])for(const dx of [.25,.75])t+=im.data[(Math.floor((y+dy)/s)*im.width+Math.floor((x+dx)/s))*4+c];o.data[((oy+y)*o.width+ox+x)*4+c]=t/4;}});
fs.writeFileSync(out, PNG.sync.write(o));
