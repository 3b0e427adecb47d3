// Model-written: everyday words of Hong Kong and Taiwan that the table's Mandarin corpus lacks.
const LOCAL_WORDS = `
我哋 你哋 佢哋 人哋 而家 依家 宜家 聽日 尋日 琴日 尋晚 琴晚 聽晚 聽朝 今朝 朝早 上晝 下晝 晏晝 舊年 出年 頭先 啱啱 啱先
陣間 一陣 遲啲 即刻 跟住 舊時 嗰陣 成日 間中 先至 卒之 禮拜 鐘頭 幾時 幾多 幾耐 點解 點樣 邊個 邊度 邊位 乜嘢 咩嘢 做乜
呢個 呢啲 呢度 呢邊 呢位 呢次 呢部 嗰個 嗰啲 嗰度 嗰邊 依個 依啲 咁樣 噉樣 一啲 有啲 少少 好多 好似 好彩 好耐 好快 好好
唔係 唔好 唔使 唔該 唔會 唔知 唔到 唔得 唔同 唔通 唔錯 唔想 唔緊要 對唔住 係咪 有冇 冇人 冇嘢 但係 就係 都係 仲係 仲有 仲要
定係 即係 淨係 只係 梗係 真係 同埋 一齊 差唔多 冚唪唥 返嚟 返去 返工 返學 放工 收工 出嚟 入嚟 過嚟 起嚟 落嚟 上嚟 嚟到 落去
入去 睇下 睇吓 睇到 睇見 收睇 諗住 諗到 傾偈 鍾意 中意 開心 犀利 瞓覺 食飯 飲茶 沖涼 影相 行街 搵錢 畀錢 搞掂 幫手 做嘢
嘢食 屋企 細路仔 老竇 老細 阿媽 阿爸 男仔 女仔 後生 雪櫃 冷氣 銀包 落雨 入面 入邊 出面 出邊 裏面 裏邊 隔籬 多謝 早晨 早唞
巴士 的士 港鐵 士多 茶餐廳 奶茶 今次 今集 今期 特登 求其 污糟 抵買 喺度 邊有 得閒 得意 慳錢
影片 頻道 訂閱 開箱 按讚 小鈴鐺 留言 直播 網路 網絡 軟體 硬體 螢幕 畫質 捷運 機車 便當 超商 計程車 這裏 那裏 哪裏`
// Model-written too: the commonest surnames that are seldom a word by themselves.
const SURNAMES =
  '陳李黃林劉吳梁鄭何王楊蔡郭羅謝曾鄧馮蕭譚潘盧廖朱蘇趙胡徐孫呂邱賴莊洪袁彭鍾余杜蔣韓曹張許葉周'
const UNIT = 0x10000

let pairs: Set<number> | undefined

/** Whether these two characters, in this order, are mostly parts of one word. */
export function isWordPair(first: string, second: string): boolean {
  return (pairs ??= loadPairs()).has(first.charCodeAt(0) * UNIT + second.charCodeAt(0))
}

/** Whether the middle character is a surname, and no part of a word with either neighbour. */
export function startsName(before: string, char: string, after: string): boolean {
  return SURNAMES.includes(char) && !isWordPair(before, char) && !isWordPair(char, after)
}

/** `require` keeps the table unparsed until a Chinese line has to be cut between words. */
function loadPairs(): Set<number> {
  const table: string = require('./tables/word-pairs.json')
  const loaded = new Set<number>()
  for (const entry of table.split(' ')) {
    const first = entry.charCodeAt(0) * UNIT
    for (let at = 1; at < entry.length; at++) loaded.add(first + entry.charCodeAt(at))
  }
  for (const word of LOCAL_WORDS.split(/\s/)) {
    for (let at = 1; at < word.length; at++) {
      loaded.add(word.charCodeAt(at - 1) * UNIT + word.charCodeAt(at))
    }
  }
  return loaded
}
