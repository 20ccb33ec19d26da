function chooseFiles({accept, multiple}) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept, multiple});
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function describeFile(file) {
  return {uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size};
}

export const pickers = {
  async pickImages({limit}) {
    const chosenFiles = await chooseFiles({accept: 'image/*', multiple: limit > 1});
    return chosenFiles.slice(0, limit).map(file => ({uri: URL.createObjectURL(file)}));
  },

  async pickPdfs() {
    const chosenFiles = await chooseFiles({accept: 'application/pdf', multiple: true});
    return chosenFiles.map(describeFile);
  },

  async pickTable() {
    const [file] = await chooseFiles({accept: '', multiple: false});
    return file ? describeFile(file) : null;
  },
};
