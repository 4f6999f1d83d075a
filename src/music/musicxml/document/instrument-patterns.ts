import type { Instrument } from "../../notation/instrument"

/** The first match wins, so a specific pattern precedes a general one. */
export type InstrumentPatterns = readonly (readonly [Instrument, RegExp])[]

/** Identifiers of the MusicXML standard sound set. */
export const SOUND_PATTERNS: InstrumentPatterns = [
  ["erhu", /^strings\.(erhu|[a-z]+hu|huqin|haegeum|kokyu)\b/],
  ["double-bass", /^strings\.(contrabass|octobass|viol\.violone)/],
  ["cello", /^strings\.(cello|baryton|arpeggione|viol$|viol\.(bass|tenor))/],
  ["viola", /^strings\.(viola|viol\.alto)/],
  ["violin", /^strings\.(?!group)/],
  ["ukulele", /^pluck\.(ukulele|cavaquinho|charango)/],
  ["bass-guitar", /^pluck\.(bass|guitarron)/],
  ["electric-guitar", /^pluck\.guitar\.electric/],
  ["harp", /^pluck\.(harp|lyre|koto|guzheng|zither|kora|kantele|gayageum|psaltery)/],
  ["guitar", /^pluck\./],
  ["harpsichord", /^keyboard\.(harpsichord|clavichord|clavinet|virginal)/],
  ["organ", /^keyboard\.(organ|harmonium)/],
  [
    "accordion",
    /^keyboard\.(accordion|bandoneon|concertina)|^wind\.reed\.(harmonica|melodica|sheng)/,
  ],
  [
    "glockenspiel",
    /^keyboard\.celesta|^pitched-percussion\.(glockenspiel|crotales|music-box|hand)/,
  ],
  ["piano", /^keyboard\./],
  ["dizi", /^wind\.flutes\.(di-?zi|xiao|shakuhachi|bansuri|daegeum)/],
  ["recorder", /^wind\.flutes\.(recorder|ocarina|whistle|flageolet|gemshorn)/],
  ["flute", /^wind\.flutes\./],
  ["tenor-saxophone", /^wind\.reed\.saxophone\.(tenor|baritone|bass|contrabass)/],
  ["alto-saxophone", /^wind\.reed\.saxophone/],
  ["clarinet", /^wind\.reed\.(clarinet|basset|chalumeau|hulusi|bawu)/],
  ["bassoon", /^wind\.reed\.(bassoon|contrabass|dulcian)/],
  ["oboe", /^wind\.(reed|pipes)\./],
  ["horn", /^brass\.(french-horn|natural-horn|alto-horn|alphorn|mellophone|vienna-horn|wagner)/],
  ["trombone", /^brass\.(trombone|sackbut)/],
  ["tuba", /^brass\.(tuba|euphonium|baritone|sousaphone|helicon|ophicleide|serpent|cimbasso)/],
  ["trumpet", /^brass\.(?!group)/],
  ["voice", /^voice\./],
  ["vibraphone", /^pitched-percussion\.(vibraphone|tubular|chimes|metallophone)/],
  ["marimba", /^pitched-percussion\./],
  ["timpani", /^drum\.timpani/],
  ["drums", /^(drum|metal|wood|rattle)\./],
]

/** Part names and their abbreviations, in lower case and without Latin diacritics. */
export const NAME_PATTERNS: InstrumentPatterns = [
  ["erhu", /[二高中京板南]胡|\b(er|gao|zhong|jing|ban)[ -]?hu\b|얼후|эрху/],
  [
    "recorder",
    /recorder|blockfl|blokfl|flute a bec|flaut[oa] (dolce|dulce|doce)|whistle|ocarina|[竖豎直陶]笛|リコーダー|리코더|блокфлейт/,
  ],
  [
    "dizi",
    /笛子|[竹曲梆]笛|^笛|[箫簫]|尺八|\bdi[ -]?zi\b|^(qu|bang)?di[ \d]*$|\bxiao\b|(bamboo|chinese) flute|shakuhachi/,
  ],
  [
    "tenor-saxophone",
    /\b(ten|bar|bass|t\b|b\.).*sa(x|ks|ss)|sa(x|ks|ss).*\b(ten|bar)|次中音[萨薩]|(テナー|バリトン).?サ/,
  ],
  ["alto-saxophone", /sax(?!horn)|saksof|sassof|[萨薩]克斯|サックス|サクソ|색소폰|саксофон/],
  [
    "clarinet",
    /[ck]larinet|klarnet|basset|\b(b?cl|clar|klar)\b|[单單]簧管|黑管|クラリネット|클라리넷|кларнет/,
  ],
  [
    "bassoon",
    /bassoon|basson|fagot|\b(bsn|bn|fg|fag)\b|巴松|大管|低音管|ファゴット|バスーン|바순|фагот/,
  ],
  [
    "oboe",
    /\bobo[eij]|\bhobo|hautbois|englis.*horn|cor anglais|corn[oe] ingles|\bob\b|[双雙]簧管|唢呐|嗩吶|オーボエ|오보에|гобо/,
  ],
  [
    "flute",
    /flute|flaut|flote|fluit|\bflet\b|^piccolo[ \d]*$|ottavino|\b(fl|picc)\b|[长長短]笛|フルート|ピッコロ|플루트|флейт/,
  ],
  [
    "trombone",
    /trombon|posaune|puzon|\b(tbn|trb|tbne|pos)\b|长号|長號|トロンボーン|트롬본|тромбон/,
  ],
  [
    "trumpet",
    /trumpet|trompet|\btromb[ae]\b|[ck]ornet|flue?gel ?horn|bugle|\b(tpt|trp)\b|[小短][号號]|トランペット|트럼펫|труб[аы]/,
  ],
  [
    "tuba",
    /tubas?\b|eu(ph|f)oni|sousa|bombardin|baritone horn|\btba\b|大[号號]|[チテ]ューバ|ユーフォ|튜바|туба/,
  ],
  [
    "horn",
    /horn|hoorn|\bcor(s|no|ni)?\b|\btrompas?\b|\bhn\b|圆号|圓號|法[国國][号號]|ホルン|호른|валторн/,
  ],
  ["timpani", /timpan|pauke|\btimp\b|定音鼓|ティンパニ|팀파니|литавр/],
  [
    "drums",
    /drum|per[ck]us|\bperc\b|schlagz|batt?eri|trommel|snare|cymbal|triang|tambo?ur|bongo|conga|cajon|鼓|打[击擊楽]|ドラム|드럼|ударн|барабан/,
  ],
  ["ukulele", /u[kc][ue]lele|\buke\b|cavaquinho|尤克里里|烏克麗麗|ウクレレ|우쿨렐레|укулеле/],
  [
    "double-bass",
    /(double|string|upright) ?bass|[ck]ontr[ae]b+a[sjxi]|violone\b|\b(cb|kb|db)\b|低音(大)?提琴|コントラバス|더블 ?베이스|콘트라베이스|контрабас/,
  ],
  [
    "bass-guitar",
    /bass?.?gu?itar|(ele[ck]tri|a[ck]o?usti|fretless|\be\b|\bel\b).*\bbass|\bba(ss[eo]?|jo|ixo) ele|guitare basse|[贝貝][斯司]|ベース|베이스 기타|бас.гитар/,
  ],
  [
    "electric-guitar",
    /(ele[ck]tri|clean|distort|overdriv|jazz|\be\b|\bel\b).*(gu?it|gtr)|(gu|ch)itar.* ele|[电電]吉他|エレキ|일렉|электрогитар/,
  ],
  [
    "guitar",
    /gu?itaa?r|chitarr|violao|\b(gtr?|guit|lute|laute|luth|liuto)\b|banjo|mandol|\bpipa\b|[吉結]他|琵琶|阮|ギター|기타|гитар/,
  ],
  [
    "cello",
    /cell[oi]|violoncel|chelo|wiolonczel|gamba|\b(vc|vlc|vcl)\b|大提琴|チェロ|첼로|виолончел/,
  ],
  [
    "viola",
    /\bviol(as?|e)\b|bratsche|altviool|altowka|\b(vla|va|vle)\b|中提琴|(ヴィ|ビ)オラ|비올라/,
  ],
  [
    "violin",
    /violin|violon|viool|geige|fiddle|skrzyp|housle|keman|\b(vl|vln|vn|vno|vni)\b|小提琴|(ヴァ|バ)イオリン|바이올린|скрипк/,
  ],
  [
    "harpsichord",
    /harpsi|cembal|clavecin|clavichord|\bcravo\b|[羽大][管]?[键鍵]琴|チェンバロ|клавесин/,
  ],
  ["harp", /\bharp|harfe|\barpa\b|koto|zheng|zither|[竖豎扬揚古]琴|[筝箏]|ハープ|하프|арфа/],
  ["organ", /\borg(an|el|ue|ao|\b)|harmonium|管[风風]琴|オルガン|오르간|орган/],
  [
    "accordion",
    /a[ck]+ord[ie]on|armonica|bandoneon|concertina|melodica|手[风風]琴|口琴|笙|アコーディオン|아코디언|аккордеон|баян/,
  ],
  [
    "piano",
    /piano|klavier|keyboard|fortepian|\b(pno|pf|pft)\b|[钢鋼]琴|ピアノ|피아노|фортепиано|рояль/,
  ],
  ["vibraphone", /vibra[pf]|vibes|tubular|chimes|[颤顫]音琴|ブラフォン/],
  ["glockenspiel", /glock|celest|\bbells\b|[钟鐘]琴|鉄琴|グロッケン/],
  ["marimba", /marimba|x[yi]lo[pf]|kalimba|木琴|[马馬]林巴|マリンバ|ксилофон/],
  [
    "voice",
    /voice|vocal|\b(vo(ix|ce|ci|z|x)|choir|chor|chorus|coro|choeur|cant(o|us)|chant|mezzo|(wo)?men)\b|^stimme|singst|gesang|sopran|contralto|人[声聲]|[男女][高中低]音|[歌唱]|ボーカル|ソプラノ|보컬|голос|вокал|сопрано/,
  ],
]

/** Registers name a singer in a choir, but a viola, a saxhorn or a bass elsewhere. */
export const REGISTER_PATTERNS: InstrumentPatterns = [
  ["voice", /\b(alt(os?|us)?|tenor(e|s|es)?|bar[iy]ton[eo]?)\b|альт|тенор/],
  ["double-bass", /\b(bas|bass(e|o|i|es|us)?|bajo|baixo)\b|бас/],
]
