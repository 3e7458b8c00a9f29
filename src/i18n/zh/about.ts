import type * as en from '@/i18n/en/about';

// The Chinese text of the About screen.

export const about: typeof en.about = {
    title: '关于',
    version: '版本 {{version}}',
    promise: '无需账号，没有广告，不收集数据。查词全部在本机完成。',
    data: '词典数据',
    ecdict: '本应用基于 ECDICT，这是由 Linwei（skywind3000）及众多贡献者整理的开源英汉词典。',
    ecdictSample: '内置示例词典选自 ECDICT 的考试词汇和常用词汇。',
    cedict: '中文查询还使用了 CC-CEDICT，这是由 MDBG 发布、社区编写的汉英词典，采用知识共享“署名—相同方式共享 4.0”许可协议（CC BY-SA 4.0）。显示的释义去掉了标记和交叉引用，仍适用该协议。',
    cedictWebsite: 'CC-CEDICT 主页',
    cedictLicence: 'CC-CEDICT 许可协议',
    website: 'ECDICT 的 GitHub 主页',
    licence: 'ECDICT 许可协议',
    credits: '本应用',
    creditsText: '以 MIT 许可协议开源。内含 Noto Sans 字体（SIL OFL 1.1）和 Material Icons 图标（Apache 2.0）。',
};
