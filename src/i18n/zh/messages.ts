import type { en } from '@/i18n/en/messages';
import { about } from '@/i18n/zh/about';
import { dictionaries, job } from '@/i18n/zh/dictionaries';
import { entry } from '@/i18n/zh/entry';
import { importing } from '@/i18n/zh/importing';
import { result, search } from '@/i18n/zh/search';

// The Chinese interface. It has `_one` keys too: Hermes lacks plural rules, so i18next asks for them.

export const zh: typeof en = {
    app: {
        name: '手边词典',
        back: '返回',
        cancel: '取消',
        retry: '重试',
        notStarted: '词典未能启动',
        notStartedHelp: '请确认设备还有可用的存储空间，然后重试。',
        notStartedHelpWeb: '如果已在其他标签页中打开，请先关闭那个标签页再重试。',
        crashed: '出了点问题',
        crashedHelp: '你的词典和设置不受影响。',
    },
    notice: {
        historyNotSaved: '搜索记录保存失败',
        settingNotSaved: '设置保存失败',
        noteNotSaved: '这条讲解未能保存，离线时无法查看',
        historyCleared: '搜索记录已清空',
        notesCleared: 'AI 讲解缓存已清除',
        notesNotCleared: 'AI 讲解缓存清除失败',
        notActivated: '切换词典失败',
        notDeleted: '删除词典失败',
        importReady: '导入完成，可在词典管理中选用',
        importFailed: '导入已停止，可在词典管理中查看原因',
        fileNotPicked: '未能获取文件，请先把它保存到本机，再重新选择',
        linkNotOpened: '无法打开链接',
    },
    search,
    result,
    entry,
    note: {
        ask: '更多讲解（AI）',
        askHelp: '只会发送这个词和它的中文释义。',
        heading: 'AI 讲解（可能有误）',
        loading: '正在获取 AI 讲解',
        refresh: '重新生成',
        offline: '需要联网',
        noService: '此版本未配置 AI 服务',
        failure: {
            unreachable: '无法连接 AI 服务，请重试',
            noExplanation: '暂无这个词的讲解',
            rateLimited: '请求过于频繁，请稍后再试',
            rejected: 'AI 服务拒绝了请求，此版本的 AI 配置可能有误',
        },
    },
    dictionaries,
    job,
    importing,
    openedFile: {
        title: '打开文件',
        question: '要把这个文件导入为词典吗？',
        unnamed: '来自其他应用的文件',
        help: '它会添加到你的词典中，原文件保持不变。',
        busy: '另一个导入正在进行，结束后即可导入这个文件。',
        import: '导入',
    },
    settings: {
        title: '设置',
        lookup: '查词',
        ai: 'AI 讲解',
        aiHelp: '只有 AI 讲解需要联网，且仅在你点按时联网。',
        language: '界面语言',
        data: '本机数据',
        clearHistory: '清空搜索记录',
        clearHistoryTitle: '要清空最近的搜索记录吗？',
        clearHistoryVerb: '清空记录',
        clearNotes: '清除 AI 讲解缓存',
        support: '支持',
        feedback: '意见反馈',
        noAddress: '此版本未设置反馈邮箱。',
        noMailApp: '未能打开邮件应用，可直接写信至 {{address}}',
    },
    about,
};
