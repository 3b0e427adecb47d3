import type { Locale } from '@/lib/model'

// Model-written from general knowledge of everyday speech, the commonest first.
const COMMON_WORDS: Record<Locale, string> = {
  'zh-HK': `係 嘅 呢 我 唔 你 就 個 一 啊 呀 噉 咁 啲 佢 有 都 好 啦 哋 嗰 咗 喇 得 即 喺 人 會 去 冇 要 話 㗎 可 以
    多 到 嚟 大 講 做 時 同 家 出 想 過 先 點 但 知 嘢 如 果 仲 又 而 睇 上 下 其 實 返 日 間 因 為 所 咩 乜 覺 用
    誒 嗯 囉 喎 吓 嘞 嗱 啫 嘛 真 不 自 己 見 年 幾 畀 俾 樣 問 邊 開 成 起 生 行 後 之 今 三 十 二 中 度 聽 依 次
    已 經 應 該 鍾 意 將 住 事 心 食 學 面 最 能 少 對 地 定 情 題 或 者 諗 埋 落 入 等 比 叫 當 然 明 方 候 解
    跟 再 啱 搵 買 打 正 頭 前 分 四 五 國 天 小 子 高 作 發 本 理 工 長 全 無 未 種 法 道 清 楚 幫 記 識 太 第 新`,
  'zh-TW': `的 是 我 一 你 不 了 有 這 個 就 他 在 們 那 人 麼 說 要 來 會 到 也 很 都 好 以 啊 為 去 大 上 時 可 對 沒
    後 樣 看 想 得 然 什 家 還 子 能 中 下 過 出 因 所 生 多 國 年 地 道 自 和 覺 知 嗎 吧 呢 啦 喔 嗯 現 其 實 點
    做 裡 跟 己 候 她 事 天 著 如 果 但 成 用 些 真 比 把 起 於 之 學 面 小 開 發 經 而 作 最 方 當 只 怎 前 行 兩
    三 十 二 給 心 分 問 種 讓 被 意 話 同 再 已 定 情 間 本 長 又 從 應 該 常 動 理 法 等 次 太 主 與 及 第 新`,
  'en-US': `the and i to of a you it that in is was he so we for this but on with have be they not like as at
    his what my do are just had me there if all or she her its know one no can about out up well
    um uh yeah oh from by were an would will then when him them your now some which think get dont
    very go said been our here more im see how who because time really going right could did their
    people has into good say other want than us come these little only any make way much over thats`,
}

export function commonWordsOf(locale: Locale): string[] {
  return COMMON_WORDS[locale].split(/\s+/)
}
