import type * as en from '@/i18n/en/dictionaries';

// The Chinese text of the Dictionaries and Import screens.

export const dictionaries: typeof en.dictionaries = {
    title: '词典管理',
    installed: '已安装',
    sample: '内置示例词典',
    source: { sample: '内置', csv: 'CSV', sqlite: 'SQLite' },
    entries_one: '{{count, number}} 个词条',
    entries_other: '{{count, number}} 个词条',
    date: '{{date, datetime(year: numeric; month: short; day: numeric)}}',
    upgrade: {
        waiting: '等待升级',
        running: '正在升级，以适配新版应用',
        failed: '升级失败。数据没有丢失，下次启动时会自动重试。',
        diskFull: '存储空间不足，无法升级。数据没有丢失，请清理空间后重试。',
        damaged: '文件已损坏，无法升级。请删除后重新导入。',
        needsNewerApp: '这部词典来自更新版本的应用，请更新应用后使用。',
        retry: '重试',
    },
    standIn: {
        running: '正在升级 {{name}}（{{percent}}%），暂用内置示例词典。',
        failed: '{{name}} 升级失败，暂用内置示例词典。',
        needsNewerApp: '{{name}} 需要更新版本的应用，暂用内置示例词典。',
    },
    delete: '删除',
    deleteNamed: '删除 {{name}}',
    deleteTitle: '删除“{{name}}”？',
    deleteHelp: '导入时使用的原文件不受影响。',
    deleteActiveHelp: '删除后将改用内置示例词典。原文件不受影响。',
    add: '添加词典',
    import: { csv: '导入 CSV', sqlite: '导入 SQLite' },
    lastImport: '上次导入的结果',
    limits: '浏览器中最多可导入 {{importedDictionaries}} 部词典，SQLite 文件不能超过 {{megabytes, number}} MB。手机版没有这些限制。',
    guide: '获取完整词典',
    guideSteps: {
        download: '从 ECDICT 项目免费下载 ecdict.csv（66\u00a0MB，77 万词条）。',
        import: '点“导入 CSV”，选择下载好的文件。',
    },
    guideMore:
        '如需 340 万词条的版本，可在其 Releases 页面下载 ecdict-sqlite-28.zip，无需解压即可导入。ecdict.mini.csv 只是格式示例。',
};

export const job: typeof en.job = {
    title: '导入词典',
    rows: '已处理行数',
    bytes: '已读取',
    kilobytes: '{{size, number(maximumFractionDigits: 0)}} KB',
    megabytes: '{{size, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} MB',
    share: '{{done}} / {{total}}',
    cancelling: '正在取消…',
    stay: '导入期间可以继续查词，但请不要退出应用。',
    imported: '导入完成',
    entries: '导入词条',
    skipped: '跳过行数',
    number: '{{value, number}}',
    use: '使用这部词典',
    failed: '无法导入这个文件',
    untouched: '其他词典不受影响。',
    leave: '返回词典管理',
};
