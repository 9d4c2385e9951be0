import { createRoot } from 'react-dom/client'
import Panel from './panel/Panel'
import { finishTestLogin } from './panel/testLogin'
import Phone from './phone/Phone'
import { browserServices } from './services/browserServices'

const bare = new URLSearchParams(location.search).has('bare')
const stage = document.body.appendChild(document.createElement('div'))
stage.className = bare ? 'stage' : 'stage framed'

await finishTestLogin()
createRoot(stage).render(
  <>
    <Phone framed={!bare} services={browserServices} />
    {!bare && <Panel />}
  </>,
)
