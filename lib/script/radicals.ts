// The radicals that also stand as characters, after Unicode's EquivalentUnifiedIdeograph.txt.
// Normalisation maps the Kangxi block, but not these.
const RADICALS =
  '⺁⺄⺈⺊⺌⺍⺎⺒⺓⺗⺜⺝⺟⺠⺧⺩⺫⺬⺮⺴⺶⺻⺼⺽⻁⻃⻄⻅⻆⻇⻉⻊⻋⻏⻑⻓⻔⻗⻘⻙⻚⻛⻜⻝⻞⻟⻡⻢⻣⻤⻥⻦⻧⻨⻩⻪⻫⻬⻭⻮⻯⻰⻱⻲⻳'
const CHARACTERS =
  '厂乙刀卜小小兀巳幺心日月母民牛王目示竹冗羊聿肉臼虎西西见角角贝足车邑長长门雨青韦页风飞食食食首马骨鬼鱼鸟卤麦黄黾斉齐歯齿竜龙龜亀龟'

/** PDFs often hold a radical in place of the character that looks the same. Offsets stay. */
export function replaceRadicals(text: string): string {
  return text.replace(
    /[\u2e80-\u2fd5]/g,
    (radical) => CHARACTERS[RADICALS.indexOf(radical)] ?? radical.normalize('NFKC')
  )
}
