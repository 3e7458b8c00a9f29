// The English text of the About screen.

export const about = {
    title: 'About',
    version: 'Version {{version}}',
    promise: 'No account, no ads and no tracking. Words are looked up on this device.',
    data: 'Dictionary data',
    ecdict: 'Made for ECDICT, the open English–Chinese dictionary by Linwei (skywind3000) and its contributors.',
    ecdictSample: "The built-in sample is ECDICT's own exam and everyday vocabulary.",
    cedict: 'Chinese input also uses CC-CEDICT, the community Chinese–English dictionary published by MDBG, under the Creative Commons Attribution-ShareAlike 4.0 licence (CC BY-SA 4.0). Its meanings are shown without their markup and cross-references, and stay under that licence.',
    cedictWebsite: "CC-CEDICT's home",
    cedictLicence: "CC-CEDICT's licence",
    website: 'ECDICT on GitHub',
    licence: "ECDICT's licence",
    credits: 'This app',
    creditsText:
        'Open source under the MIT licence. It includes Noto Sans (SIL Open Font License 1.1) and Material Icons (Apache License 2.0).',
};
