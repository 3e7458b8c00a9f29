import type * as en from '@/i18n/en/search';

// The Chinese text of the search box and its results.

export const search: typeof en.search = {
    box: '要查的词',
    placeholder: '输入英文或中文',
    clear: '清空',
    labelHint: '打开词典管理',
    suggestions_one: '{{count}} 个候选词',
    suggestions_other: '{{count}} 个候选词',
    anyway: '直接查询',
    completions: '以此开头的词',
    recent: '最近搜索',
    recentHint: '长按可删除单条记录。',
    remove: '删除这条记录',
    welcome: '不联网，也能随手查',
    welcomeHelp: '输入或粘贴即可，查词记录只留在本机。',
    getFull: '获取完整词典',
    getFullHelp: 'ECDICT 免费开源，收词 77 万余条，生僻词和术语也能查。',
};

export const result: typeof en.result = {
    title: '查询结果',
    guesses: '你是不是要找',
    similar: '相近的词',
    similarHelp: '没有与“{{query}}”完全一致的词条。',
    chinese: '对应的英文',
    chineseCount_one: '{{count}} 个对应的英文词',
    chineseCount_other: '{{count}} 个对应的英文词',
    allMeanings: '显示全部释义',
    inDictionary: '来自 {{name}}',
    none: '没有找到这个词',
    noneHelp: '当前词典未收录“{{query}}”。请检查拼写。',
    noneHelpSmall: '当前词典未收录“{{query}}”，完整词典里可能有。',
    fullMayHaveIt: '完整词典里可能有这个词。',
    invalid: '请输入单词',
    invalidHelp: '至少需要一个字母、数字或汉字。',
    unreadable: '无法读取当前词典',
    unreadableHelp: '词典文件已丢失或损坏。请换用其他词典，或重新导入。',
    openDictionaries: '前往词典管理',
};
