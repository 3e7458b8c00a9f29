import type { importing as english } from '@/i18n/en/importing';

// What an import says, in Chinese.

export const importing: typeof english = {
    stage: {
        checking: '正在检查文件',
        reading: '正在读取词条',
        copying: '正在复制数据库',
        keying: '正在生成检索键',
        indexing: '正在建立索引',
        ranking: '正在准备搜索建议',
        verifying: '正在校验',
    },
    skip: {
        emptyWord: '单词为空',
        lineBreakInWord: '单词中有换行',
        extraCells: '列数多于表头',
        repeatedWord: '单词重复',
    },
    firstLine: '最早在第 {{first}} 行',
    firstRow: '最早在第 {{first}} 条',
    failure: {
        cancelled: '已取消导入',
        interrupted: '导入尚未完成，应用就被关闭了。请重新导入。',
        unreadable: '无法从当前位置读取此文件。请先把它保存到本机，再导入。',
        incompatible: '不是兼容的词典文件',
        notUtf8: '此文件不是 UTF-8 文本。请用 Excel 或 WPS 打开，另存为“CSV UTF-8”后再导入。',
        databaseNotUtf8: '此数据库中的文字不是 UTF-8 编码。请把表导出为“CSV UTF-8”后再导入。',
        noHeader: '没有找到表头。第一行须包含列名“word”和“translation”。',
        noEntries: '此文件中没有词条。',
        damaged: '文件已损坏，请重新下载或复制。',
        incomplete: '文件不完整，请重新下载或复制。',
        unclosedQuote: '文件已损坏或不完整：从第 {{line}} 行开始的词条有未闭合的引号（"）。',
        damagedRow: '文件在第 {{line}} 行处损坏或不完整，请重新下载或复制。',
        rowTooLong: '从第 {{line}} 行开始的词条超过了每条 1 MiB 的上限，可能是有引号（"）未闭合。',
        tooLarge: '此文件（解压后）超过了 4 GiB 的上限。',
        noSpace: '存储空间不足。导入需要 {{neededMb}} MB，目前可用 {{freeMb}} MB。',
        diskFull: '存储空间不足。请清理出一些空间后重新导入。',
        archive: '这是 {{type}} 压缩包。请先解压，再导入其中的 CSV 或数据库。',
        spreadsheet: '这是电子表格（{{type}}）。请另存为“CSV UTF-8”后再导入。',
        otherDictionary: '这是 MDict 词典（{{type}}），本应用无法读取。请改用 ECDICT 的 CSV 或 SQLite 文件。',
        zipContents: 'zip 压缩包中须恰好有一个 CSV 或数据库。请先解压，再导入需要的文件。',
        zipUnsupported: '此 zip 压缩包有密码，或使用了不常见的压缩方式。请先解压，再导入其中的文件。',
        browserSize: '浏览器中最多只能导入 {{limitMb}} MB 的数据库。请改为导入 CSV，或使用手机应用。',
        browserCount: '浏览器中最多保存 {{limit}} 部导入的词典，请先删除一部。',
        unexpected: '导入失败：{{detail}}',
    },
};
